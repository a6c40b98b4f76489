import { randomUUID } from 'node:crypto';

export function loginPage(): string {
  const logins = [
    ['sam', 'Sam', 'Biscuit’s owner, in downtown Austin'],
    ['priya', 'Priya', 'Pepper’s owner, 3 km from downtown'],
    ['morgan', 'Morgan', 'Wagabout staff'],
    ['dana', 'Dana', 'Partner at Hill Country Rescue'],
    ['vic', 'Vic', 'A suspended owner'],
    [randomUUID(), 'Someone new', 'A fresh account, which starts at Onboarding'],
  ];
  const links = logins.map(
    ([subject, name, about]) => `<a href="?login=${subject}"><b>${name}</b><br>${about}</a>`,
  );
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Test logins</title>
    <style>
      body { font: 17px/1.4 system-ui; background: #f3f4f2; max-width: 390px; margin: auto; padding: 16px }
      a { display: block; margin: 8px 0; padding: 12px 16px; border-radius: 16px }
      a { background: white; color: #151a18; text-decoration: none }
    </style>
    <h1>Test logins</h1>
    ${links.join('')}`;
}
