import { join } from 'node:path';

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';

import { PALETTES } from '../src/components/theme/palette';
import { WIDGET_KINDS, type WidgetKind } from '../src/domain/widgets/widgets';
import { LANGUAGES } from '../src/i18n/languages';
import { WIDGET_COLOURS, widgetTexts, writeGenerated } from './widgetResources';

const CLASSES: Record<WidgetKind, string> = {
  upcoming: 'UpcomingWidget',
  expenses: 'ExpensesWidget',
  vehicle: 'VehicleWidget',
};

const REDRAW_EVERY_MS = 60 * 60 * 1000;

const receiverOf = (kind: WidgetKind) => ({
  $: {
    'android:name': `app.vehiclelog.widgets.${CLASSES[kind]}`,
    'android:exported': 'false' as const,
    'android:label': `@string/widget_${kind}_name`,
  },
  'intent-filter': [{ action: [{ $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } }] }],
  'meta-data': [{ $: { 'android:name': 'android.appwidget.provider', 'android:resource': `@xml/widget_${kind}` } }],
});

const providerOf = (kind: WidgetKind) => ({
  'appwidget-provider': {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'android:description': `@string/widget_${kind}_about`,
      'android:initialLayout': '@layout/widget_card',
      'android:minWidth': '110dp',
      'android:minHeight': '110dp',
      'android:targetCellWidth': '2',
      'android:targetCellHeight': '2',
      'android:resizeMode': 'horizontal|vertical',
      'android:updatePeriodMillis': String(REDRAW_EVERY_MS),
      'android:widgetCategory': 'home_screen',
    },
  },
});

const valuesOf = (type: 'color' | 'string', values: [name: string, value: string][]) => ({
  resources: { [type]: values.map(([name, value]) => ({ $: { name }, _: value })) },
});

const coloursOf = (scheme: keyof typeof PALETTES) =>
  valuesOf(
    'color',
    WIDGET_COLOURS.map((role) => [`widget_${role}`, PALETTES[scheme][role]]),
  );

/** modules/home-widgets/android/build.gradle reads this folder. */
function writeResources(folder: string) {
  const write = (path: string, xml: object) => writeGenerated(join(folder, path), XML.format(xml));
  write('values/colors.xml', coloursOf('light'));
  write('values-night/colors.xml', coloursOf('dark'));
  for (const kind of WIDGET_KINDS) write(`xml/widget_${kind}.xml`, providerOf(kind));
  for (const language of LANGUAGES) {
    const texts = Object.entries(widgetTexts(language)).map(([name, text]): [string, string] => [
      name,
      XML.escapeAndroidString(text),
    ]);
    write(`values${language === 'en' ? '' : `-${language}`}/strings.xml`, valuesOf('string', texts));
  }
}

export const withAndroidWidgets: ConfigPlugin = (config) => {
  const withReceivers = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const receivers = WIDGET_KINDS.map(receiverOf);
    const names = receivers.map(({ $ }) => $['android:name']);
    const others = (application.receiver ?? []).filter(({ $ }) => !names.includes($['android:name']));
    application.receiver = [...others, ...receivers];
    return mod;
  });
  return withDangerousMod(withReceivers, [
    'android',
    (mod) => {
      writeResources(join(mod.modRequest.platformProjectRoot, 'widget-res'));
      return mod;
    },
  ]);
};
