/** Links two accounts straight in the database, with everything shared. */
export async function linkAccounts({ context }, trainer, client) {
  await context.db.$client.query(
    `update users set trainer_id = $1, role = 'client', allow_live = true, linked_at = now(),
       share_history = true, share_body_stats = true where id = $2`,
    [trainer.user.id, client.user.id]
  );
}
