import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table photos (
      key uuid primary key,
      -- A partner's logo and covers outlive the account that uploaded them.
      uploader_id uuid references users on delete set null,
      created_at timestamptz(3) not null
    );
    create index photos_uploader on photos (uploader_id);

    -- Deleted photos whose files are still to be removed.
    create table discarded_photos (key uuid primary key);

    alter table partners add foreign key (logo_key) references photos;
  `.execute(db);
}
