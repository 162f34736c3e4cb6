import { Component, type ReactNode } from 'react';

interface RenderGuardProps {
  /** A new value clears the error. Unlike `key`, it does not remount `children`. */
  resetKey: string;
  fallback: ReactNode;
  children: ReactNode;
}

interface RenderGuardState {
  hasError: boolean;
}

/** An error boundary: renders `fallback` once `children` has thrown. */
export class RenderGuard extends Component<RenderGuardProps, RenderGuardState> {
  state = { hasError: false };

  static getDerivedStateFromError(): RenderGuardState {
    return { hasError: true };
  }

  componentDidUpdate({ resetKey }: RenderGuardProps, { hasError }: RenderGuardState): void {
    if (hasError && resetKey !== this.props.resetKey) this.setState({ hasError: false });
  }

  render(): ReactNode {
    return this.state.hasError ? this.props.fallback : this.props.children;
  }
}
