export const createFakePushGateway = () => ({ onOpen: () => () => {} });
