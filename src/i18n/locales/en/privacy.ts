import type * as tr from '../tr/privacy';

export const privacy: typeof tr.privacy = {
  title: 'Privacy notice',
  version: 'Under Turkish Law 6698 (KVKK) · Version {{version}}',
  details: {
    name: 'Name',
    registrationNumber: 'MERSİS / tax number',
    address: 'Address',
    phone: 'Phone',
    email: 'E-mail',
  },
  sections: {
    controller: {
      heading: 'Data controller',
      paragraphs: [
        'The foundation that publishes Rahle processes your personal data as its controller. The app shows no advertising, and your data is neither sold nor used for marketing.',
      ],
    },
    data: {
      heading: 'The data we process',
      paragraphs: [
        'Identity and contact: your name, your e-mail address, your phone number if you give it, and your delivery address if you place an order.',
        'Location: the city you choose and your time zone. If you let us use your location, your approximate position is sent to our server to find the nearest city, and is not stored.',
        'Identifiers: your account number, your device’s notification token and, for security, your IP address.',
        'Use: your readings and sections, the names of people to whom you assign a section, favourite sayings, bookmarks, where you left off in books, orders, notification and language preferences, the record of your acknowledgement and consent, and what you write to us.',
        'When you are signed in, location, contact details and identifiers are linked to your account. Your foundation membership, and use that may reveal your religious belief, are special-category personal data.',
      ],
    },
    purposes: {
      heading: 'Why we process it',
      paragraphs: [
        'To create and protect your account, run group readings, show your city’s prayer times, sync where you left off between your devices, deliver your orders, send the notifications you choose, answer your messages and meet legal obligations.',
      ],
    },
    legalBasis: {
      heading: 'Collection and legal basis',
      paragraphs: [
        'The data is collected electronically, from the forms you fill in and from your use of the app.',
        'Account and order data is processed to form and perform a contract (art. 5/2-c), order records to meet a legal obligation (art. 5/2-ç), security records and your messages in our legitimate interest (art. 5/2-f), and special-category data with your explicit consent (art. 6).',
      ],
    },
    recipients: {
      heading: 'Who receives it',
      paragraphs: [
        'In a reading, other users see only your initials, and its organiser sees your full name. Everyone who is signed in sees the title and intention of a reading that you start, and can tell that it was started by a member.',
        'The foundation’s staff see your name, e-mail address, membership, orders and messages. Your delivery details go to the carrier, and your e-mail address to the e-mail provider. The host of the covers, books and recordings sees your IP address. Public authorities receive data where the law requires it.',
        'The app uses Google’s Firebase service, so your data is processed and stored on servers outside Türkiye (art. 9).',
      ],
    },
    retention: {
      heading: 'How long we keep it',
      paragraphs: [
        'Your data is kept while your account exists. After it is deleted, order records are kept for the statutory period without your name or contact details. All that remains of the account is its number and the record of its deletion. Copies in backups go when those backups expire.',
      ],
    },
    deletion: {
      heading: 'Deleting your account',
      paragraphs: [
        'In the app, open Profile and choose “Delete my account”. If you cannot use the app, write to the foundation from your account’s e-mail address. This is also how you withdraw your explicit consent.',
        '{{days}} days after a request in the app, your account, your personal data and what you wrote are deleted, and we tell you by e-mail. Until then you can cancel. An undelivered order keeps its recipient’s name, phone and address until the order ends.',
      ],
    },
    rights: {
      heading: 'Your rights',
      paragraphs: [
        'Under article 11 of the Law you may learn whether your data is processed, for what purpose, whether it is used for that purpose, and who receives it in Türkiye and abroad, and you may ask for information about it.',
        'You may ask for incomplete or wrong data to be corrected, for your data to be erased, and for recipients to be told of this. You may object to an adverse result reached solely by automated analysis, and claim compensation for damage caused by unlawful processing.',
        'Apply in writing to the foundation’s address, or from your account’s e-mail address. We reply free of charge within thirty days. If the reply does not satisfy you, you may complain to the Personal Data Protection Board.',
      ],
    },
  },
};
