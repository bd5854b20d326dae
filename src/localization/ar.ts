import type { Strings } from './en';

// This translation is model-written.

function countPhotos(count: number): string {
  if (count <= 2) {
    return count === 1 ? 'صورة واحدة' : 'صورتان';
  }
  const remainder = count % 100;
  return `${count} ${remainder >= 3 && remainder <= 10 ? 'صور' : 'صورة'}`;
}

/** Keeps the direction of `text` from reordering the sentence around it. */
function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

export const ar: Strings = {
  common: {
    appName: 'Doorkey',
    back: 'رجوع',
    cancel: 'إلغاء',
    close: 'إغلاق',
    ok: 'حسنًا',
    openSettings: 'فتح الإعدادات',
    tryAgain: 'حاول مرة أخرى',
    listSeparator: '، ',
  },
  onboarding: {
    skip: 'تخطي',
    next: 'التالي',
    start: 'ابدأ',
    progress: (step, count) => `الخطوة ${step} من ${count}`,
    addTitle: 'أضف عنوانك',
    addBody: 'احفظه مرة واحدة، مع صور الباب وملاحظة للسائق ورابط الخريطة.',
    keyboardTitle: 'فعّل لوحة المفاتيح',
    keyboardBody: 'بضع نقرات في الإعدادات. لا تسجّل ما تكتبه ولا ترسله أبدًا.',
    sendTitle: 'انقر للإرسال',
    sendBody: 'في أي محادثة، نقرة واحدة تكتب كل ما يحتاجه السائق.',
    sampleHome: 'المنزل',
    sampleVilla: 'فيلا 12',
    sampleOffice: 'المكتب',
    sampleSuite: 'مكتب 904',
    sampleNote: 'الباب الأزرق، رنّ مرتين',
    allowFullAccess: 'السماح بالوصول الكامل',
  },
  list: {
    title: 'العناوين',
    addAddress: 'إضافة عنوان',
    newAddress: 'عنوان جديد',
    emptyTitle: 'لا توجد عناوين بعد',
    emptyBody: 'أضف عنوانًا ليصبح مفتاحًا في لوحة مفاتيحك.',
    keyboardTitle: 'لوحة المفاتيح غير مفعّلة',
    keyboardBody: 'فعّلها لإرسال عنوانك من أي محادثة',
    photoNotShared: 'لم تتم مشاركة الصورة بعد',
    share: label => `مشاركة ${label}`,
    reorder: label => `إعادة ترتيب ${label}`,
    reorderHint: 'اسحب، أو استخدم إجراءَي النقل لأعلى والنقل لأسفل',
    moveUp: 'نقل لأعلى',
    moveDown: 'نقل لأسفل',
    moved: (position, count) => `نُقل إلى الموضع ${position} من ${count}`,
  },
  editor: {
    createTitle: 'عنوان جديد',
    editTitle: 'تعديل العنوان',
    save: 'حفظ',
    saved: 'تم حفظ العنوان',
    addressSection: 'العنوان',
    driverSection: 'للسائق',
    optional: 'اختياري',
    labels: {
      label: 'الاسم',
      unitNumber: 'رقم الفيلا أو الشقة',
      streetLine: 'المبنى أو الشارع',
      area: 'المنطقة أو المدينة',
      driverNote: 'ملاحظة',
      mapUrl: 'رابط الخريطة',
    },
    placeholders: {
      label: 'المنزل أو المكتب أو بيت الأهل',
      unitNumber: 'الرقم المكتوب على بابك',
      streetLine: 'اسم المبنى أو الشارع',
      area: 'الحي أو المدينة',
      driverNote: 'رمز البوابة، علامة مميزة، مكان ترك الطلب',
      mapUrl: 'الصق رابطًا من تطبيق الخرائط',
    },
    labelRequired: 'أدخل اسمًا، مثل المنزل',
    unitRequired: 'أدخل رقم الفيلا أو الشقة',
    tooLong: maxLength => `الحد الأقصى لعدد الأحرف هو ${maxLength}`,
    invalidMapLink: 'الصق رابط مشاركة من الخريطة',
    googleShareLink:
      'الصق رابط مشاركة من الخريطة. افتح المكان في تطبيق خرائط Google وشاركه من هناك.',
    delete: 'حذف',
    deleteTitle: 'هل تريد حذف هذا العنوان؟',
    deleteBody: 'سيُزال مفتاحه، وتتوقف روابط صوره عن العمل.',
    deleted: 'تم حذف العنوان',
    discardTitle: 'هل تريد تجاهل التغييرات؟',
    discard: 'تجاهل',
    keepEditing: 'متابعة التعديل',
  },
  preview: {
    title: 'ما يصل إلى السائق',
    empty: 'تظهر رسالتك هنا أثناء الكتابة.',
    photoLabel: 'معاينة الرابط',
    unsharedPhotos: count => `${countPhotos(count)} بانتظار المشاركة`,
    appliesToAll: 'يسري هذا الخيار فورًا على كل عناوينك.',
    mapLinkFirst:
      'تعرض المحادثات معاينة للرابط الأول فقط، لذا يرى السائق الخريطة بدلًا من الباب.',
    textLinkFirst:
      'تعرض المحادثات معاينة للرابط الأول فقط، لذا يرى السائق الرابط الذي في نصّك بدلًا من الباب.',
  },
  photos: {
    title: 'صور الباب',
    add: 'إضافة صورة',
    hint: 'حتى 3 صور. صورة بابك تساعد السائق في الوصول إليه.',
    emptySlot: position => `الخانة الفارغة ${position}`,
    preparing: 'جارٍ تجهيز الصورة',
    take: 'التقاط صورة',
    choose: 'اختيار من المعرض',
    name: position => `الصورة ${position}`,
    view: position => `عرض الصورة ${position}`,
    remove: position => `إزالة الصورة ${position}`,
    moveEarlier: position => `تقديم الصورة ${position}`,
    deniedTitle: 'الوصول إلى الصور متوقف',
    deniedBody:
      'اسمح به من الإعدادات لاختيار صورة الباب. يمكنك حفظ العنوان دون صورة.',
    unreadableTitle: 'تعذّر فتح هذه الصورة',
    unreadableBody:
      'إن كانت في iCloud فاتصل بالإنترنت وحاول مرة أخرى، أو اختر غيرها. يمكنك حفظ العنوان دونها.',
  },
  upload: {
    uploading: 'جارٍ الرفع…',
    queued: 'بانتظار الرفع.',
    offline: 'لا يوجد اتصال. ستُرفع عند عودة الإنترنت.',
    unreachable: 'تعذّر الوصول إلى خادم الصور. سنحاول مجددًا بعد قليل.',
    retryScheduled: time =>
      `فشل الرفع. المحاولة التالية عند ${isolateText(time)}.`,
    failed: 'فشل الرفع.',
    refused: 'لم يقبلها خادم الصور.',
    missingFile: 'ملفها مفقود. أزلها ثم أضفها من جديد.',
    retry: 'إعادة المحاولة',
  },
  camera: {
    title: 'صورة الباب',
    starting: 'جارٍ تشغيل الكاميرا',
    hint: 'أظهر الباب كاملًا ورقمه في الصورة',
    shutter: 'التقاط صورة',
    flash: 'الفلاش',
    retake: 'إعادة الالتقاط',
    use: 'استخدام الصورة',
    captureFailed: 'لم تُلتقط الصورة. حاول مرة أخرى.',
    continueWithout: 'العودة إلى العنوان',
    problems: {
      denied: {
        title: 'الوصول إلى الكاميرا متوقف',
        body: 'اسمح به من الإعدادات لتصوير بابك. يمكنك حفظ العنوان دون صورة.',
      },
      restricted: {
        title: 'الكاميرا مقيّدة',
        body: 'تمنعها «مدة استخدام الجهاز» أو ملف تعريف على الجهاز. يمكنك اختيار صورة من المعرض.',
      },
      unavailable: {
        title: 'لا توجد كاميرا متاحة',
        body: 'يمكنك اختيار صورة من المعرض.',
      },
    },
  },
  keyboardSetup: {
    title: 'إعداد لوحة المفاتيح',
    active: 'مفعّلة',
    activeBody: 'جاهزة في أي محادثة متى كان الوصول الكامل مفعّلًا',
    inactive: 'لم تُفعّل بعد',
    inactiveBody: 'نتحقق كلما عدت إلى التطبيق',
    steps: {
      openSettings: { title: 'افتح الإعدادات', body: 'استخدم الزر في الأسفل' },
      enable: { title: 'انقر «لوحات المفاتيح»', body: 'ثم فعّل Doorkey' },
      allow: {
        title: 'فعّل «السماح بالوصول الكامل»',
        body: 'ثم انقر «سماح»',
      },
      select: {
        title: 'انتقل إليها في محادثة',
        body: 'اضغط مطولًا على مفتاح الكرة الأرضية واختر Doorkey',
      },
    },
    manualTitle: 'فُتحت الإعدادات على صفحة أخرى؟',
    manualBody:
      'انتقل إلى عام › لوحة المفاتيح › لوحات المفاتيح › إضافة لوحة مفاتيح جديدة › Doorkey.',
    fullAccessTitle: 'لماذا الوصول الكامل؟',
    fullAccessBody:
      'لقراءة العناوين التي حفظتها هنا فقط. لا تسجّل لوحة المفاتيح ما تكتبه ولا ترسله أبدًا.',
    previewTitle: 'انتظر المعاينة',
    previewBody:
      'قد تحتاج المحادثة إلى لحظة لعرض معاينة الصورة. أرسل بعد ظهورها.',
    tryLabel: 'جرّب لوحة مفاتيحك هنا',
    tryPlaceholder: 'انقر، ثم اضغط مطولًا على الكرة الأرضية',
  },
  plans: {
    proName: 'Doorkey Pro',
    names: { monthly: 'شهري', yearly: 'سنوي' },
  },
  paywall: {
    title: 'مفتاح لكل باب',
    body: 'المنزل والعمل والأهل. احفظ عناوين بلا حدود مع Doorkey Pro.',
    loading: 'جارٍ تحميل الخطط',
    planGroup: 'الخطط',
    periods: { monthly: '/ شهر', yearly: '/ سنة' },
    monthlyPrice: price => `${isolateText(price)} في الشهر`,
    saving: percent => `وفّر ${percent}٪`,
    renewalTerms: {
      monthly: price => `يتجدد بسعر ${isolateText(price)} شهريًا حتى تلغيه.`,
      yearly: price => `يتجدد بسعر ${isolateText(price)} سنويًا حتى تلغيه.`,
    },
    cancellationTerms:
      'ألغِه من الإعدادات قبل موعد التجديد بـ 24 ساعة على الأقل.',
    reassurance: 'إذا ألغيت الاشتراك، تبقى عناوينك المحفوظة تعمل.',
    subscribe: 'اشترك',
    restore: 'استعادة',
    notNow: 'ليس الآن',
    termsOfUse: 'شروط الاستخدام',
    privacyPolicy: 'سياسة الخصوصية',
    activated: 'تم تفعيل Doorkey Pro',
    notices: {
      plansUnavailable: {
        title: 'الخطط غير متاحة، حاول مرة أخرى',
        body: 'لم يستجب App Store. تحقق من اتصالك.',
      },
      pending: {
        title: 'بانتظار الموافقة',
        body: 'يبدأ Doorkey Pro فور تأكيد الشراء.',
      },
      notActivated: {
        title: 'تم الشراء، ولم يُفعَّل بعد',
        body: 'انقر «استعادة» للإكمال. لن يُخصم المبلغ مرة أخرى.',
      },
      purchaseFailed: {
        title: 'لم تكتمل عملية الشراء',
        body: 'تحقق من اتصالك وطريقة الدفع، ثم حاول مرة أخرى.',
      },
      nothingToRestore: {
        title: 'لم يُعثر على اشتراك نشط',
        body: 'تأكد من تسجيل الدخول بحساب Apple الذي اشتركت به.',
      },
      restoreFailed: {
        title: 'تعذّرت استعادة المشتريات',
        body: 'تحقق من اتصالك، ثم حاول مرة أخرى.',
      },
    },
  },
  settings: {
    title: 'الإعدادات',
    freePlan: 'الخطة المجانية',
    freePlanBody: 'تشمل عنوانًا واحدًا',
    active: plan => `${plan}، نشط`,
    activeUntil: (plan, date) => `${plan}، نشط حتى ${isolateText(date)}`,
    expired: 'انتهى اشتراك Doorkey Pro',
    expiredBody: 'عناوينك ما زالت تعمل. جدّد الاشتراك لإضافة المزيد.',
    upgrade: 'اشترك في Doorkey Pro',
    manageSubscription: 'إدارة الاشتراك',
    messageSection: 'الرسالة',
    options: {
      includePhotos: 'تضمين الصور',
      includeNote: 'تضمين الملاحظة',
      includeMapLink: 'تضمين رابط الخريطة',
      photosBeforeMapLink: 'الصور قبل رابط الخريطة',
    },
    messageFooter:
      'تعرض المحادثات معاينة للرابط الأول فقط. ضع الصور أولًا ليظهر بابك.',
    appSection: 'التطبيق',
    language: 'اللغة',
    systemLanguage: 'لغة النظام',
    privacy: 'الخصوصية',
    deleteAll: 'حذف كل البيانات',
    deleteAllTitle: 'هل تريد حذف كل البيانات؟',
    deleteAllBody:
      'ستُحذف عناوينك وصورك وإعداداتك، وتتوقف روابط صورك عن العمل. هذا لا يلغي الاشتراك.',
    deleteAllConfirm: 'حذف الكل',
    deletedTitle: 'حُذفت بياناتك من هذا الهاتف',
    deletedBody: 'إن كان لديك اشتراك، فإنه لم يُلغَ.',
    version: version => `الإصدار ${version}`,
  },
  notices: {
    pendingDeletionsTitle: count => `${countPhotos(count)} بانتظار الإزالة`,
    pendingDeletionsBody:
      'يُكمل Doorkey الإزالة عند اتصاله بخادم الصور. أبقِ التطبيق مثبتًا حتى ذلك الحين.',
    staleSnapshotTitle: 'لم يتم تحديث لوحة المفاتيح',
    staleSnapshotBody:
      'عناوينك محفوظة. أفرغ بعض المساحة، ثم انقر للمحاولة مرة أخرى.',
  },
  errors: {
    saveFailedTitle: 'لم يتم الحفظ',
    saveFailedBody:
      'قد تكون مساحة هاتفك ممتلئة. أفرغ بعض المساحة وحاول مرة أخرى.',
    openFailedTitle: 'تعذّر الفتح',
    openFailedBody: 'حاول مرة أخرى بعد قليل.',
    shareData: 'مشاركة نسخة من البيانات',
    fatal: {
      unreadable: {
        title: 'تعذّر فتح عناوينك',
        body: 'لم يتغير شيء ولم يُحذف شيء، وما زالت مفاتيحك في لوحة المفاتيح. أعد تشغيل هاتفك وحاول مرة أخرى.',
      },
      newerVersion: {
        title: 'حدّث Doorkey',
        body: 'حُفظت عناوينك بإصدار أحدث. إنها بأمان، وستُفتح بعد تحديث التطبيق.',
      },
      crashed: {
        title: 'حدث خطأ ما',
        body: 'عناوينك المحفوظة بأمان.',
      },
    },
  },
};
