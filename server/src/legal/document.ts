import type { Locale } from '@traction/core/locale';
import type { Operator } from '../settings';

export interface LegalDocument {
  title: string;
  sections: [heading: string, ...paragraphs: string[]][];
}

export type LegalTemplate = Record<Locale, (operator: Operator) => LegalDocument>;
