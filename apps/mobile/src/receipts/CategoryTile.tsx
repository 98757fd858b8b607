import type { ReceiptCategory } from '@wardroom/contracts/receipts';
import { IconTile, type IconGlyph, type Tone } from '@wardroom/design';
import AppWindow from 'lucide-react-native/icons/app-window';
import Package from 'lucide-react-native/icons/package';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';

interface CategoryTileProps {
  category: ReceiptCategory;
  size?: number;
}

export const CATEGORY_TILES: Record<ReceiptCategory, { icon: IconGlyph; tone: Tone }> = {
  travel: { icon: Plane, tone: 'accent' },
  meals: { icon: Utensils, tone: 'warning' },
  supplies: { icon: Package, tone: 'success' },
  software: { icon: AppWindow, tone: 'accentSecondary' },
  other: { icon: ReceiptText, tone: 'muted' },
};

export function CategoryTile({ category, size }: CategoryTileProps): ReactElement {
  return <IconTile {...CATEGORY_TILES[category]} size={size} />;
}
