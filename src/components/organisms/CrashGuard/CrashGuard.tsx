import { Component, type PropsWithChildren, type ReactNode } from 'react'

interface Props extends PropsWithChildren {
  fallback: (retry: () => void) => ReactNode
}

/** An error boundary, which React offers only as a class. */
export class CrashGuard extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true }
  }

  override render(): ReactNode {
    return this.state.crashed
      ? this.props.fallback(() => this.setState({ crashed: false }))
      : this.props.children
  }
}
