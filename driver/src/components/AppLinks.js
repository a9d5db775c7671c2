// What Sign-in and Settings both offer.
import { words } from '../i18n';
import { openLink } from '../services/links';
import { useInstallOffer, usePrivacyUrl } from '../store';
import { Button } from './ui/Button';
import { Group, Row } from './ui/Row';
import { showError } from './ui/Toast';

/** Only in a browser, until the app is on the home screen. */
export function InstallOffer() {
  const offer = useInstallOffer();
  if (!offer) return null;
  const onPress = offer.how === 'prompt' ? offer.install : undefined;
  return (
    <Group>
      <Row
        icon="phone-portrait-outline"
        title={words.install.title}
        detail={words.install[offer.how]}
        onPress={onPress}
      />
    </Group>
  );
}

export function PrivacyLink() {
  const url = usePrivacyUrl();
  const open = () => openLink(url).catch(() => showError({ code: 'link_failed' }));
  return url && <Button look="plain" role="link" label={words.privacy} onPress={open} />;
}
