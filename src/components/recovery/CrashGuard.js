import { Component } from 'react';

import Recovery from './Recovery';

/** Shows a way back after a render error. React offers this only to a class. */
export default class CrashGuard extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <Recovery error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
