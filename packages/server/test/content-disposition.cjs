// @fastify/static requires this ES module, which Node can do and Jest cannot. Node's own loader does it here.
module.exports = process
  .getBuiltinModule('node:module')
  .createRequire(__filename)('content-disposition');
