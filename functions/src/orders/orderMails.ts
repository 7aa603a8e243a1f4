import escapeHtml from 'escape-html';
import type { Language } from '../../../src/features/common/schemas';
import { formatPrice } from '../../../src/features/orders/money';
import type { Order } from '../../../src/features/orders/order';
import { getTranslator } from '../../../src/i18n/locales/translate';
import type { MailMessage } from '../mail/mailer';

type MailContent = Omit<MailMessage, 'to'>;

type MailedOrder = Pick<
  Order,
  'number' | 'bookTitle' | 'quantity' | 'totalTry' | 'language' | 'contract'
>;

interface Block {
  tag: 'h2' | 'h3' | 'p';
  text: string;
}

const FOUNDATION_LANGUAGE: Language = 'tr';

const TIME_FORMAT_OPTIONS = {
  dateStyle: 'long',
  timeStyle: 'long',
  timeZone: 'Europe/Istanbul',
} as const;

const TIME_FORMATS = {
  tr: new Intl.DateTimeFormat('tr-TR', TIME_FORMAT_OPTIONS),
  en: new Intl.DateTimeFormat('en-GB', TIME_FORMAT_OPTIONS),
};

// The regulation asks for at least 12 points.
const BODY_STYLE = 'max-width:640px;font:12pt/1.5 sans-serif';

function renderBlocks(blocks: Block[], language: Language): Omit<MailContent, 'subject'> {
  const elements = blocks.map(
    ({ tag, text }) => `<${tag}>${escapeHtml(text).replaceAll('\n', '<br>')}</${tag}>`,
  );
  return {
    text: blocks.map(({ text }) => text).join('\n\n'),
    html: `<div lang="${language}" style="${BODY_STYLE}">${elements.join('\n')}</div>`,
  };
}

function buildMail(
  kind: 'contract' | 'orderNotice' | 'withdrawalReceipt' | 'withdrawalNotice',
  order: MailedOrder,
  { instant, language, blocks }: { instant: number; language: Language; blocks: Block[] },
): MailContent {
  const t = getTranslator(language);
  const values = {
    number: order.number,
    bookTitle: order.bookTitle,
    quantity: order.quantity,
    total: formatPrice(order.totalTry, language),
    time: TIME_FORMATS[language].format(instant),
  };
  const openingBlocks: Block[] = [
    { tag: 'p', text: t(`orders.mail.${kind}.opening`, values) },
    { tag: 'p', text: t('orders.mail.orderLine', values) },
  ];
  return {
    subject: t(`orders.mail.${kind}.subject`, values),
    ...renderBlocks([...openingBlocks, ...blocks], language),
  };
}

/** Names no buyer: account deletion cannot erase the foundation's mailbox. */
function buildFoundationMail(
  kind: 'orderNotice' | 'withdrawalNotice',
  order: MailedOrder,
  instant: number,
): MailContent {
  const language = FOUNDATION_LANGUAGE;
  const text = getTranslator(language)('orders.mail.openStaffArea');
  return buildMail(kind, order, { instant, language, blocks: [{ tag: 'p', text }] });
}

/** The buyer's durable copy of the accepted text. */
export function buildContractMail(order: MailedOrder, placedAt: number): MailContent {
  const { contract, language } = order;
  const blocks = contract.parts.flatMap(({ title, sections }): Block[] => [
    { tag: 'h2', text: title },
    ...sections.flatMap(({ heading, text }): Block[] => [
      { tag: 'h3', text: heading },
      { tag: 'p', text },
    ]),
  ]);
  blocks.push({ tag: 'p', text: contract.acceptance });
  return buildMail('contract', order, { instant: placedAt, language, blocks });
}

export function buildWithdrawalReceiptMail(order: MailedOrder, sentAt: number): MailContent {
  const { language } = order;
  const text = getTranslator(language)('orders.withdrawal.nextSteps');
  return buildMail('withdrawalReceipt', order, {
    instant: sentAt,
    language,
    blocks: [{ tag: 'p', text }],
  });
}

export function buildOrderNoticeMail(order: MailedOrder, placedAt: number): MailContent {
  return buildFoundationMail('orderNotice', order, placedAt);
}

export function buildWithdrawalNoticeMail(order: MailedOrder, sentAt: number): MailContent {
  return buildFoundationMail('withdrawalNotice', order, sentAt);
}
