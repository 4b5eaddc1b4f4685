export const DRIVE_ORIGIN = 'https://drive.localhost';
export const GOOGLE_ACCOUNT = 'ann@harbour.example';
