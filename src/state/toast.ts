import { create } from 'zustand';

export const useToast = create<{ text: string | null }>(() => ({ text: null }));

export function showToast(text: string | null): void {
  useToast.setState({ text });
}
