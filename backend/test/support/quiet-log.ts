export const quietLog = { info() {}, warn() {} };
