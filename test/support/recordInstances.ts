/** Returns a list that receives each instance of the exported class that is created from now on. */
export function recordInstances(moduleExports, className: string) {
  const OriginalClass = moduleExports[className];
  const creations = [];
  jest.spyOn(moduleExports, className).mockImplementation((...constructorArguments) => {
    const instance = new OriginalClass(...constructorArguments);
    creations.push({ instance, constructorArguments });
    return instance;
  });
  return creations;
}
