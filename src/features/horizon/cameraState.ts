import type { ReactNode } from 'react';

import type { SizePx } from '@core/view/projection';

export interface Camera {
  status: 'starting' | 'live' | 'denied' | 'failed';
  /** Fills its parent, cropped about the centre. */
  preview: ReactNode;
  /** The picture's shape, where the platform reports it. */
  picture?: SizePx;
  retry(): void;
}
