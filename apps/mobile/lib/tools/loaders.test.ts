test.each([
  "bcryptjs",
  "bowser",
  "crypto-es",
  "entities",
  "exifreader",
  "htmlparser2",
  "marked",
  "postcss",
  "sql-formatter",
  "terser",
  "tr46",
])("importing the registry does not evaluate %s", (packageName) => {
  const evaluatePackage = jest.fn(() => ({}))
  jest.resetModules()
  jest.doMock(packageName, evaluatePackage)

  require("./registry")

  expect(evaluatePackage).not.toHaveBeenCalled()
})
