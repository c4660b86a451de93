import { FlashList } from '@shopify/flash-list';

import { RecycledCell } from './RecycledCell';

const STAY_PUT = { disabled: true };

/** A long list that reuses its rows. */
export const RecyclingList = (props) => (
  <FlashList maintainVisibleContentPosition={STAY_PUT} CellRendererComponent={RecycledCell} {...props} />
);
