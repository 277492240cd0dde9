export default { root: {}, profile: {} };
