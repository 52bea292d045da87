import type { Day } from '../measures/calendar';

export const WIDGET_KINDS = ['upcoming', 'expenses', 'vehicle'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

export type WidgetRow = { title: string; detail: string; tone: 'muted' | 'due' | 'bad' };

/** What a widget shows from one day on, already translated. Empty text is left out. The Swift and Kotlin read this. */
export type WidgetCard = { from: Day; title: string; figure: string; note: string; rows: WidgetRow[]; link: string };

/** Each widget's cards, earliest first. */
export type WidgetTimelines = Record<WidgetKind, WidgetCard[]>;

/** A card's link is this and one of the app's routes. */
export const APP_LINK = 'vehiclelog:/';
