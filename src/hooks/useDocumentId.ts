import { useState } from 'react';
import { createDocumentId } from '../services/firebase/client';
import { useServices } from './useServices';

/** One new id for the life of a form, so that submitting it twice creates one document. */
export function useDocumentId(): string {
  const { firebase } = useServices();
  const [documentId] = useState(() => createDocumentId(firebase));
  return documentId;
}
