export { NoteScreen as default } from '@/components/one-on-ones/note-screen';
