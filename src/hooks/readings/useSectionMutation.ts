import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  assignSectionContract,
  releaseSectionAsOrganiserContract,
  setAssignedSectionStateContract,
} from '../../features/readings/readingContracts';
import type { SectionAction } from '../../features/readings/readingPermissions';
import type { Section } from '../../features/readings/section';
import { callFunction } from '../../services/firebase/callFunction';
import type { FirebaseClient } from '../../services/firebase/client';
import {
  finishSection,
  releaseSection,
  takeSection,
  undoFinishSection,
  type SectionRequest,
} from '../../services/firebase/sections';
import { useNotificationPermissionPrompt } from '../notifications/useNotificationPermissionPrompt';
import { useServices } from '../useServices';

export type SectionCommand =
  | { action: Exclude<SectionAction, 'assign'>; section: Section }
  | { action: 'assign'; section: Section; name: string };

interface SectionMutationOptions extends Omit<SectionRequest, 'sectionNumber'> {
  onSuccess: (command: SectionCommand) => void;
  onError: (error: Error, command: SectionCommand) => void;
}

/** A user writes their own section directly; the organiser changes others' through a function. */
function sendCommand(
  client: FirebaseClient,
  command: SectionCommand,
  request: SectionRequest,
): Promise<unknown> {
  const { user, ...key } = request;
  const isOwn = command.section.takenBy === user.id;
  switch (command.action) {
    case 'take':
      return takeSection(client, request);
    case 'assign':
      return callFunction(client, assignSectionContract, { ...key, name: command.name });
    case 'finish':
      return isOwn
        ? finishSection(client, request)
        : callFunction(client, setAssignedSectionStateContract, { ...key, state: 'finished' });
    case 'undoFinish':
      return isOwn
        ? undoFinishSection(client, request)
        : callFunction(client, setAssignedSectionStateContract, { ...key, state: 'taken' });
    case 'release':
      return isOwn
        ? releaseSection(client, request)
        : callFunction(client, releaseSectionAsOrganiserContract, {
            ...key,
            takenBy: command.section.takenBy,
          });
  }
}

export function useSectionMutation({
  readingId,
  user,
  onSuccess,
  onError,
}: SectionMutationOptions): UseMutationResult<unknown, Error, SectionCommand> {
  const { firebase, haptics } = useServices();
  const promptForNotifications = useNotificationPermissionPrompt();
  return useMutation({
    mutationFn: (command: SectionCommand) => {
      const { sectionNumber } = command.section;
      return sendCommand(firebase, command, { readingId, sectionNumber, user });
    },
    onSuccess: (_, command) => {
      onSuccess(command);
      if (command.action === 'take' || command.action === 'finish') {
        haptics.playConfirmation();
      }
      if (command.action === 'take') {
        promptForNotifications();
      }
    },
    onError,
  });
}
