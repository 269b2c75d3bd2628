import EmptyState from "../EmptyState/EmptyState";
import Skeleton from "../Skeleton/Skeleton";

/**
 * What to draw when there is no data: a skeleton, the failure with Try again, or else the children (the empty state).
 * @param {object} status - From useRefresh or usePagedList
 * @param {string} gone - The title for a 404
 */
export default function LoadState({ status = {}, gone = "This is no longer available", children = null }) {
  const { loading, error, refresh, refreshing } = status;
  if (loading) return <Skeleton />;
  if (!error) return children;
  if (error.status === 404)
    return <EmptyState icon="eye-off-outline" title={gone} message="It may have been removed." />;

  const offline = error.code === "offline";
  return (
    <EmptyState
      icon={offline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={offline ? "You’re offline" : "This didn’t load"}
      message={offline ? "This will load by itself when you’re back online." : error.message}
      action={{ label: "Try again", icon: "refresh", loading: refreshing, onPress: refresh }}
    />
  );
}
