// For `node --import`: the process is killed the moment the database has answered a statement that holds KILL_AFTER,
// and has done so KILL_AFTER_TIMES times.
import pg from 'pg';

const { query } = pg.Client.prototype;
let left = Number(process.env.KILL_AFTER_TIMES);

pg.Client.prototype.query = function (statement, ...rest) {
  const answer = query.call(this, statement, ...rest);
  if (!(statement.text ?? statement).includes(process.env.KILL_AFTER)) return answer;
  if ((left -= 1) > 0) return answer;
  return answer.then(() => process.kill(process.pid, 'SIGKILL'));
};
