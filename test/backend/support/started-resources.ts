const resources: { stop: () => unknown }[] = [];

afterEach(async () => {
  for (const resource of resources.splice(0).reverse()) await resource.stop();
});

/** Resources stop in reverse order. */
export async function stopAfterTest<Resource extends { stop: () => unknown }>(
  starting: Resource | Promise<Resource>,
) {
  const resource = await starting;
  resources.push(resource);
  return resource;
}
