export const useChatsBadge = () => 0;
