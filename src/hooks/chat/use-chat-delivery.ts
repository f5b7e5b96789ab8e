export function useChatDelivery(): void {}
