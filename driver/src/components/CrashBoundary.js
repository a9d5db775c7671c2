import { Component } from 'react';
import { words } from '../i18n';
import { actions } from '../store';
import { Trouble } from './Trouble';

/** A fault in a screen is reported, and leaves the outbox sending and the driver a way back in. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    actions.reportCrash(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <Trouble body={words.trouble.crash} onRetry={() => this.setState({ crashed: false })} />;
  }
}
