import { Component, Suspense, lazy, type ReactNode } from 'react';

import type { TerrainColors } from '@ui/theme';

interface Props {
  colors: TerrainColors;
  /** There is no GL, its code did not load, or its context keeps being lost. */
  onFail: () => void;
}

/** A context that is lost again this soon would only be lost a third time. */
const RELAPSE_MS = 3000;

/** The 3D picture, loaded on demand and started again on a new surface when its context is lost. */
export class TerrainPicture extends Component<Props, { losses: number; hasFailed: boolean }> {
  override state = { losses: 0, hasFailed: false };
  // One for each mount: `lazy` remembers a failed load, which would defeat a retry.
  private Canvas = lazy(() => import('./TerrainCanvas'));
  private lastLossMs = -Infinity;

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    this.props.onFail();
  }

  private recover = (): void => {
    if (Date.now() - this.lastLossMs < RELAPSE_MS) return this.props.onFail();
    this.lastLossMs = Date.now();
    this.setState(({ losses }) => ({ losses: losses + 1 }));
  };

  override render(): ReactNode {
    if (this.state.hasFailed) return null;
    return (
      <Suspense>
        <this.Canvas
          key={this.state.losses}
          colors={this.props.colors}
          onContextLost={this.recover}
        />
      </Suspense>
    );
  }
}
