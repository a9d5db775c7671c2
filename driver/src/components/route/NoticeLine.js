// The one slim line that all notices share. It has the most urgent and its answer, names the rest, and opens to all in full.
import { useNavigation, useRoute } from '@react-navigation/native';
import { Fragment, memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { words } from '../../i18n';
import { fills, gutter, tones } from '../../theme';
import { Button, IconButton } from '../ui/Button';
import { View } from '../ui/elements';
import { Icon } from '../ui/Icon';
import { Notice, useAnnouncement } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useStopNotices, useTabNotices, useTaskNotices } from './notices';

// A notice of up to this many letters needs no opening.
const SHORT = 42;

const sentenceOf = ({ title, text }) => (title ? `${title}. ${text}` : text);

function AllNotices({ notices, onClose }) {
  function answerTo({ action, onDismiss }) {
    const answer = onDismiss ? { label: words.gotIt, onPress: onDismiss } : action;
    function onPress() {
      onClose();
      // A sheet is a window of its own on a phone, and has to be gone before the screen under it changes.
      requestAnimationFrame(() => answer.onPress());
    }
    return answer && { ...answer, onPress };
  }
  return (
    <Sheet title={words.notices} onClose={onClose}>
      {notices.map(({ details, ...notice }) => (
        <Fragment key={notice.text}>
          <Notice {...notice} action={answerTo(notice)} />
          {details}
        </Fragment>
      ))}
    </Sheet>
  );
}

function Line({ notices }) {
  const [open, setOpen] = useState(false);
  const [first, ...others] = notices;
  const { tone = 'warning', icon = 'alert-circle', action, onDismiss } = first;
  const { text: color, ground } = tones[tone];
  const sentence = sentenceOf(first);
  const announcement = useAnnouncement(tone, useNavigation().isFocused() && sentence);
  const hasMore = others.length > 0 || sentence.length > SHORT;
  // An error gets both lines.
  const namesOthers = others.length > 0 && tone !== 'error';
  const Body = hasMore ? Touchable : View;

  return (
    <View style={[styles.line, fills[ground]]} {...announcement}>
      <Body style={styles.body} {...(hasMore && { onPress: () => setOpen(true) })}>
        <Icon name={icon} size="small" color={color} />
        <View style={styles.texts}>
          <Text variant="bar" color={color} numberOfLines={namesOthers ? 1 : 2}>
            {sentence}
          </Text>
          {namesOthers && (
            <Text variant="bar" color={color} numberOfLines={1}>
              {others.map(sentenceOf).join(' · ')}
            </Text>
          )}
        </View>
        {hasMore && <Icon name="chevron-down" size="small" color={color} />}
      </Body>
      {action && <Button look="plain" variant="bar" guard={action.label} {...action} style={styles.action} />}
      {onDismiss && <IconButton icon="close" label={words.dismiss} guard={sentence} onPress={onDismiss} />}
      {open && <AllNotices notices={notices} onClose={() => setOpen(false)} />}
    </View>
  );
}

const BY_SCREEN = { Tabs: useTabNotices, StopDetail: useStopNotices };

export const NoticeLine = memo(function NoticeLine() {
  const { name, params } = useRoute();
  const useNotices = BY_SCREEN[name] ?? useTaskNotices;
  const notices = useNotices(params?.stopId).filter(Boolean);
  return notices.length > 0 && <Line notices={notices} />;
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 3, paddingHorizontal: gutter },
  texts: { flex: 1 },
  action: { maxWidth: '36%', paddingLeft: 0 },
});
