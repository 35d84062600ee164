import { useState } from 'react';

/** The state of a sheet about one subject. The subject outlasts the closing animation. */
export function useSheetSubject<Subject>() {
  const [subject, setSubject] = useState<Subject>();
  const [isOpen, setIsOpen] = useState(false);
  return {
    subject,
    isOpen,
    open(nextSubject: Subject) {
      setSubject(nextSubject);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
