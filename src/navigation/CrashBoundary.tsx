import { Component, type ReactNode } from "react";
import { RecoveryScreen } from "../features/settings/screens/RecoveryScreen";

interface CrashBoundaryProps {
  children(hasRestarted: boolean): ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps> {
  override state = { hasCrashed: false, hasRestarted: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children(this.state.hasRestarted);
    return (
      <RecoveryScreen
        problem="crash"
        onRetry={() => this.setState({ hasCrashed: false, hasRestarted: true })}
      />
    );
  }
}
