import { create } from 'zustand';

/** What the search screen is asked. It stands outside the screen, so that a key does not redraw the screen's frame. */
export const useQuestion = create(() => ({ text: '', mode: undefined }));

export const ask = (question) => useQuestion.setState(question);
