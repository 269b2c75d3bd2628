import { create } from "zustand";

export const useChat = create(() => ({ unreadCount: 0 }));
