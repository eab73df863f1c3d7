import { CommunityBoards } from '@/components/community/CommunityBoards';

export default function CommunityRoute() {
  return <CommunityBoards />;
}
