/** A Babel plugin for the two forms that Metro understands and Jest does not. */
module.exports = ({ template: { expression } }) => ({
  visitor: {
    CallExpression(call) {
      const [path] = call.node.arguments;
      if (call.get('callee').isImport()) {
        call.replaceWith(expression.ast`Promise.resolve().then(() => require(${path}))`);
      } else if (call.get('callee').matchesPattern('require.context')) {
        call.replaceWith(
          expression.ast`require('expo-router/testing-library').getMockContext('app')`,
        );
      }
    },
  },
});
