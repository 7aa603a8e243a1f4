import { assigneeSchema, createReadingFormSchema } from './readingContracts';

const TODAY = '2027-01-10';
const FIELDS = { title: 'Hatim', intention: 'Şifa için', dueDate: null };

describe('the reading form', () => {
  const schema = createReadingFormSchema(null, TODAY);

  it.each([
    ['a title of 3 characters', { title: 'a'.repeat(3) }],
    ['a title of 80 characters', { title: 'a'.repeat(80) }],
    ['an intention of 1 character', { intention: 'a' }],
    ['an intention of 300 characters', { intention: 'a'.repeat(300) }],
    ['today as the due date', { dueDate: TODAY }],
  ])('accepts %s', (_, fields) => {
    expect(schema.safeParse({ ...FIELDS, ...fields }).success).toBe(true);
  });

  it.each([
    ['a title of 2 characters and spaces', { title: ' ab  ' }, 'invalidReadingTitle'],
    ['a title of 81 characters', { title: 'a'.repeat(81) }, 'invalidReadingTitle'],
    ['a blank intention', { intention: ' \n' }, 'invalidIntention'],
    ['an intention of 301 characters', { intention: 'a'.repeat(301) }, 'invalidIntention'],
    ['yesterday as the due date', { dueDate: '2027-01-09' }, 'dueDateInPast'],
  ])('rejects %s', (_, fields, expectedCode) => {
    expect(schema.safeParse({ ...FIELDS, ...fields }).error?.issues).toMatchObject([
      { message: expectedCode },
    ]);
  });

  it('accepts a past due date that an edit leaves unchanged', () => {
    const editSchema = createReadingFormSchema('2027-01-01', TODAY);

    expect(editSchema.safeParse({ ...FIELDS, dueDate: '2027-01-01' }).success).toBe(true);
  });
});

it("rejects an assignee's name without a letter, which would have no initials", () => {
  expect(assigneeSchema.safeParse({ name: '123' }).success).toBe(false);
});
