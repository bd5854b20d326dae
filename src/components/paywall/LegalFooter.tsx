import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../localization';
import type { Plan } from '../../services/billing';
import { spacing } from '../../styles/metrics';
import { AppText } from '../shared/AppText';
import { Touchable } from '../shared/Touchable';

const TERMS_OF_USE_URL =
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export function LegalFooter({ plan }: { plan: Plan | undefined }) {
  const { photoServer, system } = useServices();
  const { paywall } = useStrings();
  const { showOpenError } = useDialogs();
  const links = [
    { label: paywall.termsOfUse, url: TERMS_OF_USE_URL },
    { label: paywall.privacyPolicy, url: photoServer.privacyPolicyUrl },
  ];
  return (
    <View style={styles.footer}>
      {plan && (
        <AppText variant="caption" color="secondaryText" isCentered>
          {paywall.renewalTerms[plan.productId](plan.displayPrice)}{' '}
          {paywall.cancellationTerms}
        </AppText>
      )}
      <View style={styles.links}>
        {links.map(({ label, url }) => (
          <Touchable
            key={url}
            role="link"
            onPress={() => system.openUrl(url).catch(showOpenError)}
            style={styles.link}
          >
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.linkText}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  link: { justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
