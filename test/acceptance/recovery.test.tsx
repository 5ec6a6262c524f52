import { screen } from "@testing-library/react-native";

import { ThrowingField } from "@/dev/stand-ins/ThrowingField";

import { getButton, pressButton, renderApp } from "../render-app";
import { insertTestPlacement } from "../test-database";
import { createFreshInstallServices, createTestServices } from "../test-services";

describe("when the database cannot be read at launch", () => {
  let services;
  beforeEach(async () => {
    services = await createTestServices();
    await insertTestPlacement(services.database);
    services.database.faults.shouldFail = () => true;
    await renderApp(services);
  });

  it("shows an error screen", () => {
    expect(screen.getByText("Couldn't open your journal")).toBeVisible();
  });

  it("opens the unchanged journal on Retry", async () => {
    services.database.faults.clearFault();

    await pressButton("Retry");

    expect(getButton("Left upper abdomen, on now")).toBeVisible();
  });
});

it("asks for an update when the database has a newer schema", async () => {
  const services = createFreshInstallServices();
  await services.database.connection.execAsync("PRAGMA user_version = 99");

  await renderApp(services);

  expect(screen.getByText("Update Fallow to continue")).toBeVisible();
});

describe("after a render error", () => {
  beforeEach(async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    await renderApp(await createTestServices({ DateTimeField: ThrowingField }));
    await pressButton(/^Suggestion 1/);
  });

  afterEach(() => console.error.mockRestore());

  it("shows the recovery screen", () => {
    expect(screen.getByText("Something went wrong")).toBeVisible();
  });

  it("returns to Home on Retry", async () => {
    await pressButton("Retry");

    expect(getButton(/^Suggestion 1/)).toBeVisible();
  });
});

it("shows a not-found state for an unknown route", async () => {
  await renderApp(await createTestServices(), "/unknown");

  expect(screen.getByText("Page not found")).toBeVisible();
});
