import { words } from '../i18n';
import { Header } from './ui/Header';
import { Message } from './ui/Message';
import { Screen, Scroll } from './ui/Screen';

/** Takes the place of the whole app when it can't go on. */
export const Trouble = ({ body, onRetry }) => (
  <Screen head={<Header title={words.signIn.title} />}>
    <Scroll>
      <Message
        icon="warning-outline"
        title={words.trouble.title}
        body={body}
        action={{ label: words.tryAgain, onPress: onRetry }}
      />
    </Scroll>
  </Screen>
);
