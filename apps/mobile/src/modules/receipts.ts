import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { ReceiptsProvider } from '../receipts/ReceiptsProvider';
import { ReceiptDetailScreen } from '../screens/ReceiptDetailScreen';
import { ReceiptsScreen } from '../screens/ReceiptsScreen';
import { ReceiptViewerScreen } from '../screens/ReceiptViewerScreen';
import { ReviewReceiptScreen } from '../screens/ReviewReceiptScreen';
import type { AppModule } from './app-module';

export const receiptsModule: AppModule = {
  illustration: 'receipts',
  tab: { name: 'Receipts', icon: ReceiptText, component: ReceiptsScreen },
  screens: {
    ReviewReceipt: ReviewReceiptScreen,
    ReceiptViewer: ReceiptViewerScreen,
    ReceiptDetail: ReceiptDetailScreen,
  },
  Provider: ReceiptsProvider,
};
