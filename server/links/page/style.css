.all {
  display: block;
  margin: 16px 0;
  padding: 14px 20px;
  border-radius: 28px;
  text-align: center;
  text-decoration: none;
}
section.card {
  padding-bottom: 8px;
}
ul {
  margin: 12px 0 0;
  padding: 0;
  list-style: none;
}
li {
  border-top: 1px solid var(--border);
}
li a,
.lacking {
  display: block;
  min-height: 44px;
  padding: 10px 0;
  text-decoration: none;
}
li a span {
  text-decoration: underline;
}
.lacking {
  color: var(--error);
  font-weight: 600;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
}
