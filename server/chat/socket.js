export const attachChat = async () => ({ close() {} });
