import { bugOutline } from 'ionicons/icons';
import { Component } from 'react';
import { Press } from '../components/Buttons.jsx';
import { Empty } from '../components/States.jsx';

/** Keeps a fault in one screen from blanking the whole console. */
export class CrashGuard extends Component {
  state = { error: null };

  static getDerivedStateFromError = (error) => ({ error });

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <Empty
        role="alert"
        color="error"
        icon={bugOutline}
        title="This screen stopped working"
        text={this.state.error.message}
      >
        <Press onClick={() => location.reload()}>Reload</Press>
      </Empty>
    );
  }
}
