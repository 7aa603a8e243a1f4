import { create } from 'zustand';

/** Android 14 withholds exact alarms by default, and has no dialog that asks for them. */
export const useExactAlarmPromptStore = create(() => ({ isOpen: false }));
