import { expect, test } from './support/test';

test('Settings lists the shipped packages, each with the text of its licence', async ({ phone }) => {
    await phone.tap('Menu', 'Settings', 'Licences');
    await expect(phone.text(/^\d+ open-source packages$/)).toBeVisible();
    await phone.photograph('licences');
    await phone.fill('Search packages', 'playwright');
    await expect(phone.text('No package matches')).toBeVisible();
    await phone.fill('Search packages', 'React-Native');
    await phone.tap('react-native');
    await expect(phone.text('Copyright (c) Meta Platforms')).toBeVisible();
    await expect(phone.text('Permission is hereby granted')).toBeVisible();
    await phone.photograph('licence');
});
