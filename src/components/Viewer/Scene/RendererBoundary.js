import { Component } from 'react';

/** Calls `onError` when the renderer cannot start, as on a device with no WebGL 2. */
class RendererBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}

export default RendererBoundary;
