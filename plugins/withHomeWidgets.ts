import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidWidgets } from './androidWidgets';
import { withIosWidgets } from './iosWidgets';

const withHomeWidgets: ConfigPlugin = (config) => withAndroidWidgets(withIosWidgets(config));

export default withHomeWidgets;
