import { getTranslator } from '../../i18n/locales/translate';
import type { Language } from '../common/schemas';
import type { FoundationSettings } from '../foundation/foundationSettings';
import { formatPhone } from '../orders/phone';
import { DELETION_DELAY_DAYS } from './deletion';

/** Stored with each acknowledgement and consent. Raise it when either text changes in meaning. */
export const PRIVACY_NOTICE_VERSION = 2;

const SECTION_IDS = [
  'controller',
  'data',
  'purposes',
  'legalBasis',
  'recipients',
  'retention',
  'deletion',
  'rights',
] as const;

const CONTROLLER_DETAILS = ['name', 'registrationNumber', 'address', 'phone', 'email'] as const;

export interface PrivacyNoticeSection {
  id: (typeof SECTION_IDS)[number];
  heading: string;
  paragraphs: string[];
  /** Labelled values that follow the paragraphs. */
  details: { label: string; value: string }[];
}

export interface PrivacyNotice {
  title: string;
  versionLabel: string;
  sections: PrivacyNoticeSection[];
}

/** The notice as plain text, for the app and the public page. Details not entered are left out. */
export function buildPrivacyNotice(
  language: Language,
  foundation: FoundationSettings,
): PrivacyNotice {
  const t = getTranslator(language);
  const controllerDetails = CONTROLLER_DETAILS.filter((detail) => foundation[detail] !== '').map(
    (detail) => ({
      label: t(`account.privacy.details.${detail}`),
      value: detail === 'phone' ? formatPhone(foundation.phone) : foundation[detail],
    }),
  );

  return {
    title: t('account.privacy.title'),
    versionLabel: t('account.privacy.version', { version: PRIVACY_NOTICE_VERSION }),
    sections: SECTION_IDS.map((id) => ({
      id,
      heading: t(`account.privacy.sections.${id}.heading`),
      paragraphs: t(`account.privacy.sections.${id}.paragraphs`, {
        returnObjects: true,
        days: DELETION_DELAY_DAYS,
      }),
      details: id === 'controller' ? controllerDetails : [],
    })),
  };
}
