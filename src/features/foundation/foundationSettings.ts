import { z } from 'zod';

export const FOUNDATION_SETTINGS_PATH = 'foundationSettings/main';

/** The foundation's details as data controller and seller. A detail not yet entered is ''. */
export const foundationSettingsSchema = z.object({
  name: z.string(),
  /** The MERSİS or tax number. */
  registrationNumber: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  returnCarrier: z.string(),
  paymentInstructions: z.string(),
});

export type FoundationSettings = z.infer<typeof foundationSettingsSchema>;

export const EMPTY_FOUNDATION_SETTINGS: FoundationSettings = {
  name: '',
  registrationNumber: '',
  address: '',
  phone: '',
  email: '',
  returnCarrier: '',
  paymentInstructions: '',
};

/** The law requires every detail in a sale's preliminary information. */
export function isFoundationComplete(settings: FoundationSettings): boolean {
  return Object.values(settings).every((detail) => detail !== '');
}
