const en = {
  direction: 'ltr',
  photoTitle: 'Door photo',
  photoDescription: 'This is the door for your delivery.',
  photoHint: 'Tap the photo to see it full size',
  notFoundTitle: 'This photo isn’t available',
  notFoundAdvice:
    'It was removed, or the link is incomplete. Ask the sender for a new link.',
  unavailableTitle: 'We can’t show this photo right now',
  unavailableAdvice: 'The problem is on our side. Try again in a moment.',
  retry: 'Try again',
  footer: 'Shared with Doorkey',
};

// The Arabic translation is model-written.
const ar: typeof en = {
  direction: 'rtl',
  photoTitle: 'صورة الباب',
  photoDescription: 'هذا هو باب عنوان التوصيل.',
  photoHint: 'اضغط على الصورة لعرضها بالحجم الكامل',
  notFoundTitle: 'هذه الصورة غير متاحة',
  notFoundAdvice:
    'ربما حُذفت أو أن الرابط غير مكتمل. اطلب رابطًا جديدًا من المرسل.',
  unavailableTitle: 'تعذّر عرض الصورة الآن',
  unavailableAdvice: 'المشكلة من جهتنا. حاول مرة أخرى بعد قليل.',
  retry: 'حاول مرة أخرى',
  footer: 'تمت المشاركة عبر Doorkey',
};

export const STRINGS = { en, ar };

export type Language = keyof typeof STRINGS;
