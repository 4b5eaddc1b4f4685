import { openBridge } from '../bridge';
import { startPicker } from '../picker/picker';

startPicker(openBridge(), INPUT as string);
