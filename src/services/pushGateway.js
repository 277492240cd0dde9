export const createPushGateway = () => ({ onOpen: () => () => {} });
