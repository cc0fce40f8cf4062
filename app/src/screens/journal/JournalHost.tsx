export const JournalHost = () => null;
