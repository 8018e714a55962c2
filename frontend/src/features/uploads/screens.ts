import type { Screens } from '@/navigation';
import { ImportHistoryScreen } from './ImportHistoryScreen';
import { ImportReportScreen } from './ImportReportScreen';
import { UploadKeyScreen } from './UploadKeyScreen';
import { UploadScreen } from './UploadScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ImportReport: { id: string };
    }
  }
}

export const uploadsScreens: Screens = {
  Upload: { path: 'upload', title: 'Upload', component: UploadScreen },
  ImportHistory: { path: 'import', title: 'Import history', component: ImportHistoryScreen },
  ImportReport: { path: 'import/:id', title: 'Import report', component: ImportReportScreen },
  UploadKey: { path: 'upload-key', title: 'Upload key', component: UploadKeyScreen },
};
